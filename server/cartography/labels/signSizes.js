/** The widths, in dp, of the signs that are both placed and drawn. */
export const SIGN_DP = { service: 14, junction: 17, shieldHeight: 13, chevron: 10 };
