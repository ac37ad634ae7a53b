import { findSpecies, SPECIES } from '../../../src/data/species/speciesCatalog';
import { SHARKS_AND_RAYS } from '../../../src/data/species/groups/sharksAndRays';
import type { Species } from '../../../src/lib/species/species';

function listIds(predicate: (species: Species) => boolean) {
  return SPECIES.filter(predicate).map(({ id }) => id);
}

function listTexts({ name, idNotes, habitat, distinguishingMarks, dangerNote, ruleNote }: Species) {
  return [name, idNotes, habitat, distinguishingMarks, dangerNote, ruleNote].filter((text) => text !== null);
}

describe('species catalog', () => {
  it('holds 68 species with distinct ids', () => {
    expect(new Set(SPECIES.map(({ id }) => id)).size).toBe(68);
  });

  it.each(['en', 'el'] as const)('gives every species its own ID notes in %s', (language) => {
    expect(new Set(SPECIES.map(({ idNotes }) => idNotes[language])).size).toBe(68);
  });

  it('writes every English text in Latin letters', () => {
    const texts = SPECIES.flatMap(listTexts).map(({ en }) => en);

    expect(texts.filter((text) => !/[a-z]{3}/.test(text) || /\p{Script=Greek}/u.test(text))).toEqual([]);
  });

  it('writes every Greek text in Greek letters', () => {
    const texts = SPECIES.flatMap(listTexts).map(({ el }) => el);

    expect(texts.filter((text) => !/\p{Script=Greek}{3}/u.test(text) || /[a-z]{3}/i.test(text))).toEqual([]);
  });

  it('has a danger note exactly for the dangerous species', () => {
    expect(listIds(({ dangerNote }) => dangerNote !== null)).toEqual(
      listIds(({ dangers }) => dangers.length > 0),
    );
  });

  it('has distinguishing marks exactly for the species with look-alikes', () => {
    expect(listIds(({ distinguishingMarks }) => distinguishingMarks !== null)).toEqual(
      listIds(({ lookAlikeIds }) => lookAlikeIds.length > 0),
    );
  });

  it('resolves every look-alike id to a species that lists the first in return', () => {
    const unresolvedIds = SPECIES.flatMap(({ id, lookAlikeIds }) =>
      lookAlikeIds.filter((lookAlikeId) => !findSpecies(lookAlikeId)?.lookAlikeIds.includes(id)),
    );

    expect(unresolvedIds).toEqual([]);
  });

  it('marks every shark and ray as protected', () => {
    expect(SHARKS_AND_RAYS.map(({ isProtected }) => isProtected)).toEqual([true, true, true, true, true]);
  });

  it('gives no protected species a minimum size', () => {
    expect(listIds(({ isProtected, minSizeCm }) => isProtected && minSizeCm !== null)).toEqual([]);
  });

  it('marks only the pufferfishes as poisonous to eat', () => {
    expect(listIds(({ dangers }) => dangers.includes('poisonous'))).toEqual([
      'lagocephalus-sceleratus',
      'torquigener-flavimaculosus',
    ]);
  });

  it('measures the spiny lobster by its carapace and leaves spearing it unconfirmed', () => {
    expect(findSpecies('palinurus-elephas')).toMatchObject({
      minSizeCm: 9,
      lengthMeasure: 'carapace',
      isSpearingUnconfirmed: true,
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findSpecies('unknown')).toBeUndefined();
  });
});
