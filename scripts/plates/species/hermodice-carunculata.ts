import { createBristleWormPlate } from '../animals/worms/createBristleWormPlate';

export const plate = createBristleWormPlate({
  path: '84,352 170,262 290,214 410,256 490,380 580,500 710,536 826,466 890,344 970,262 1064,258 1126,330 1134,420',
  widths: [58, 98, 108, 112, 112, 110, 104, 96, 84, 64, 20],
  segmentCount: 66,
  skin: { color: '#66603a', shadowColor: '#22160c', gloss: 0.09, grainOpacity: 0.12 },
  mottling: { color: '#83402a', opacity: 0.6, wavelength: 125 },
  segmentLineColor: '#eee2a8',
  flankColor: '#b8562e',
  tufts: [
    {
      offset: 1,
      length: 0.38,
      spreadDeg: 20,
      filamentCount: 9,
      filamentWidth: 2,
      isBranched: false,
      colors: ['#b8603c', '#e4dcd0', '#fff'],
      edgeColor: '#98938c',
    },
    {
      offset: 0.74,
      length: 0.36,
      spreadDeg: 25,
      filamentCount: 17,
      filamentWidth: 1.6,
      isBranched: false,
      colors: ['#eca070', '#fffaf2', '#fff'],
      edgeColor: '#bcb6ae',
    },
    {
      offset: 0.62,
      length: 0.135,
      spreadDeg: 62,
      filamentCount: 7,
      filamentWidth: 2,
      isBranched: true,
      colors: ['#6c100c', '#c42818', '#f06a38'],
      edgeColor: '#64100a',
    },
  ],
  caruncle: { color: '#c04424', shadowColor: '#64140c', gloss: 0.07 },
});
