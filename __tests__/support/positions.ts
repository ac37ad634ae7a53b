/** Positions whose GPS check is known. */
export const POSITIONS = {
  /** Pissouri Bay, clear of every zone and beach. */
  openWater: { lat: 34.64638, lon: 32.73502 },
  capeGrecoReserve: { lat: 34.955, lon: 34.08 },
  zenobiaWreck: { lat: 34.8972, lon: 33.6575 },
  /** 185 m east of the reserve. */
  nearZenobiaWreck: { lat: 34.8972, lon: 33.66501 },
  turtleReserve: { lat: 34.96, lon: 32.305 },
  /** 12 m landward of the bundled coastline, at the Amathus reserve. */
  reserveWaterline: { lat: 34.7101, lon: 33.143 },
  /** 130 m landward of the bundled coastline, at the Amathus reserve. */
  reserveShore: { lat: 34.7113, lon: 33.143 },
  naturaSite: { lat: 35.00814, lon: 34.0654 },
  nearBathingBeach: { lat: 34.647, lon: 32.724 },
  northCoast: { lat: 35.365, lon: 33.2 },
  nicosia: { lat: 35.17, lon: 33.36 },
};
