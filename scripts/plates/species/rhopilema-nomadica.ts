import { createJellyfishPlate } from '../animals/jellyfish/createJellyfishPlate';

export const plate = createJellyfishPlate({
  origin: [350, 335],
  axisDeg: 17,
  bell: {
    radius: 272,
    height: 222,
    visibleLappetCount: 32,
    material: { color: '#bcd5e8', shadowColor: '#557fa4', gloss: 0.07, heightScale: 0.7 },
    coreColor: '#7eaad0',
  },
  oralArms: [
    '-10,-40 130,-62 260,-108 380,-126 490,-118',
    '-10,40 130,62 260,104 380,116 480,100',
    '-10,0 140,0 280,-4 410,-8 530,-20',
    '-10,-70 110,-98 220,-160 330,-192 436,-192',
    '-10,70 110,98 220,156 326,184 426,172',
    '-10,-46 120,-54 240,-82 360,-84 470,-66',
    '-10,50 120,60 230,88 340,86 446,58',
    '-10,0 120,2 240,6 360,4 468,14',
  ],
  scapulets: [
    '-10,-110 46,-130 104,-152',
    '-10,110 46,130 104,152',
    '10,-66 66,-84 122,-104',
    '10,66 66,84 122,104',
    '20,-22 76,-28 134,-34',
    '20,24 76,30 134,38',
  ],
  armMaterial: { color: '#a6c6e0', shadowColor: '#6088b0', gloss: 0.09, heightScale: 0.7 },
  frillMaterial: { color: '#dce8f3', shadowColor: '#6486ae', gloss: 0.03, heightScale: 0.7 },
});
