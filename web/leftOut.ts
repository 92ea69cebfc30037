/** Stands in for the packages in `scripts/pdfExtras.js`. */
export const decode = undefined;
