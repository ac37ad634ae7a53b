import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const SHARKS_AND_RAYS: readonly Species[] = [
  defineSpecies({
    id: 'dasyatis-pastinaca',
    name: { en: 'Common stingray', el: 'Τρυγόνα' },
    nameCypriot: 'Βατί',
    nameLatin: 'Dasyatis pastinaca',
    isProtected: true,
    dangers: ['venomous'],
    maxDepthM: 200,
    lookAlikeIds: ['torpedo-marmorata'],
  }),
  defineSpecies({
    id: 'torpedo-marmorata',
    name: { en: 'Marbled electric ray', el: 'Μουδιάστρα' },
    nameLatin: 'Torpedo marmorata',
    isProtected: true,
    dangers: ['electric'],
    maxDepthM: 370,
    lookAlikeIds: ['dasyatis-pastinaca'],
  }),
  defineSpecies({
    id: 'glaucostegus-cemiculus',
    name: { en: 'Blackchin guitarfish', el: 'Ρινόβατος' },
    nameCypriot: 'Βιόλα',
    nameLatin: 'Glaucostegus cemiculus',
    isProtected: true,
    maxDepthM: 100,
    lookAlikeIds: ['squatina-squatina'],
  }),
  defineSpecies({
    id: 'squatina-squatina',
    name: { en: 'Angel shark', el: 'Αγγελοκαρχαρίας' },
    nameLatin: 'Squatina squatina',
    searchAliases: ['Angelshark'],
    isProtected: true,
    dangers: ['biting'],
    maxDepthM: 150,
    lookAlikeIds: ['glaucostegus-cemiculus'],
  }),
  defineSpecies({
    id: 'mobula-mobular',
    name: { en: 'Giant devil ray', el: 'Διαβολόψαρο' },
    nameLatin: 'Mobula mobular',
    isProtected: true,
  }),
];
