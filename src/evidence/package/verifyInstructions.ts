import { getUnixTime } from 'date-fns/getUnixTime';

import { describePhotoSet } from '../../domain/labels';
import type { Manifest, ManifestPhotoSet } from './manifestSchema';
import { getManifestTextPath, getTokenPath } from './packageLayout';

// No text that the renter typed goes into this file, because readers paste it into a shell.

const INTRODUCTION = `HOW TO VERIFY THIS PACKAGE

This is a record of a hire car's condition, made with Scuffproof. You can check
it without the app. Start with report.pdf; manifest.csv lists every photo.

Unzip the package and open a terminal in the folder that holds this file. Type
the lines that start with "$", without the "$".

  Linux     Any terminal.
  macOS     Terminal. Step 3 needs OpenSSL 3 ("brew install openssl").
  Windows   Git Bash, which comes with Git for Windows and includes OpenSSL.`;

const CHECKSUM_STEP = `1. CHECK THAT EVERY FILE IS INTACT

  $ sha256sum -c SHA256SUMS

Every line must end in "OK". If macOS does not know this command, use:

  shasum -a 256 -c SHA256SUMS

In Windows PowerShell, where every line must end in "True", use:

  Get-Content SHA256SUMS | ForEach-Object { $hash, $file = $_ -split '  '; "$file " + ((Get-FileHash $file).Hash -eq $hash) }`;

const LISTING_STEP = `2. CHECK THAT EACH PHOTO BELONGS TO A FINISHED SET

When the renter finishes a set of photos, the app lists the SHA-256 fingerprint
and time of each one in timestamps/<set>.txt. This shows the list that holds each
photo:

  $ for file in originals/*/*; do echo "$file: $(grep -ls "$(openssl dgst -sha256 -r "$file" | cut -c1-64)" timestamps/*.txt || echo NOT LISTED)"; done

A photo is timestamped only if its list passes step 3. "NOT LISTED" is expected
only for the photos of a set that step 3 calls not finished. A list can also name
photos that are not in this package; manifest.json gives the reason for each as
"omittedReason".`;

const ROOT_CERTIFICATES = `First set ROOTS to a file of root certificates that you trust, such as your
system's. Do not use one that came from the sender of this package.

  Linux     ROOTS=/etc/ssl/certs/ca-certificates.crt
  macOS     ROOTS=/etc/ssl/cert.pem
  Windows   ROOTS=/usr/ssl/certs/ca-bundle.crt

For each set, the first command must print "Verification: OK" and the second
prints the time that the authority signed. "-attime" checks the authority's
certificate as of that time, so the check still works after it expires.`;

const SCOPE = `WHAT THIS SHOWS

A valid timestamp shows that these photos, the names of their shots and their
stated times existed by the time that the authority signed. It does not cover
locations, notes, labels or vehicle details. Scuffproof records what the camera
saw. It does not judge whether damage is new and is not a legal certification.`;

function formatPhotoSetCheck(photoSet: ManifestPhotoSet): string {
  const { name, stage, addendumNumber, manifestHash, timestamp } = photoSet;
  const title = describePhotoSet({ stageKind: stage, addendumNumber });
  if (manifestHash === null) {
    return `${title}: not finished, so it has no list and no timestamp.`;
  }
  if (timestamp?.status !== 'granted' || timestamp.genTime === null) {
    return `${title}: finished, but not timestamped.`;
  }
  const tokenPath = getTokenPath(name);
  return `${title}: timestamped ${timestamp.genTime}.

  $ openssl ts -verify -data ${getManifestTextPath(name)} -in ${tokenPath} -CAfile "$ROOTS" -attime ${getUnixTime(timestamp.genTime)}
  $ openssl ts -reply -in ${tokenPath} -text | grep "Time stamp"`;
}

/** The content of VERIFY.txt. */
export function formatVerifyInstructions({ photoSets }: Manifest): string {
  const hasToken = photoSets.some(({ timestamp }) => timestamp?.status === 'granted');
  const timestampStep = [
    '3. CHECK THE TIMESTAMPS',
    ...(hasToken ? [ROOT_CERTIFICATES] : []),
    ...photoSets.map(formatPhotoSetCheck),
  ].join('\n\n');
  return `${[INTRODUCTION, CHECKSUM_STEP, LISTING_STEP, timestampStep, SCOPE].join('\n\n\n')}\n`;
}
