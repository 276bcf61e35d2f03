export const PACKAGE_ERROR_TEXT = {
  packageForeign: 'This ZIP is not a Scuffproof package.',
};
