/** The reasons to refuse a file without checking it. Choosing the same file again cannot help. */
export const PACKAGE_REFUSAL_TEXT = {
  packageNotZip:
    'This file is not a ZIP, or it is incomplete. If it was sent to you, download it again.',
  packageDamaged: 'This ZIP couldn’t be unpacked. It may be damaged or protected by a password.',
  packageForeign:
    'This ZIP is not a Scuffproof package. Choose the ZIP that “Full package” exported.',
  packageNested: 'This ZIP holds another ZIP, not a package. Unzip it and choose the one inside.',
  packageMultiple: 'This ZIP holds more than one package. Choose a ZIP with only one.',
  packageTooNew: 'A newer version of Scuffproof made this package. Update the app to open it.',
  packageUnsafePath: 'A file in this ZIP points to a place outside the package.',
  packageBackslashPath:
    'This package was zipped again by a Windows tool that writes its folder names with backslashes. Choose the ZIP as it was exported.',
  packageDuplicateEntry:
    'This ZIP holds two files with the same name, so there is no telling which one counts.',
  packageTooManyEntries: 'This ZIP holds more than 2,000 files, the limit for a package.',
  packageTooLarge: 'This ZIP unpacks to more than 8 GB, the limit for a package.',
};

export const PACKAGE_ERROR_TEXT = {
  ...PACKAGE_REFUSAL_TEXT,
  packageNoSpace:
    'There isn’t enough free space on this phone to unpack this package. Free up some space and try again.',
  packageMissing: 'The file is no longer available. Choose it again.',
  packageFailed: 'This package did not pass its check, so it can’t be restored.',
  packageAlreadyRestored: 'This rental is already on this phone. Nothing was changed.',
};
