import type { ReportContext } from '../context';
import { createPanel, placeBoxes, stackBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Block, Box } from '../layout/types';
import type { Section } from '../parts/headings';
import type { FontSet } from '../text/fontSet';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

interface Step {
  title: string;
  text: string;
  command?: string;
}

const STEPS: Step[] = [
  {
    title: 'Get the package',
    text:
      'Ask the renter for the ZIP that goes with this report, and unzip it. It holds the original ' +
      'photos, the timestamps and VERIFY.txt, which has every command for macOS, Linux and Windows. ' +
      'You do not need the app.',
  },
  {
    title: 'Check the files',
    text: 'Every line must end in OK. Each photo’s fingerprint in SHA256SUMS must match the one in this report.',
    command: 'sha256sum -c SHA256SUMS',
  },
  {
    title: 'Check each timestamp',
    text:
      'A file such as timestamps/pickup.txt lists the fingerprint and time of every photo in a set. ' +
      'If the set has an independent timestamp, this must print “Verification: OK”. Use root ' +
      'certificates that you trust; VERIFY.txt has the form for an expired certificate.',
    command:
      'openssl ts -verify -data timestamps/pickup.txt -in timestamps/pickup.tsr -CAfile <root certificates>',
  },
];

const SCOPE =
  'An independent timestamp shows that these photo files, the names of their shots and their stated ' +
  'times existed by the time that the authority signed. It does not cover location, notes, labels or ' +
  'vehicle details. A photo’s own time comes from the phone’s clock, or from the file if it is ' +
  'imported, so the report prints the two times separately.';

const STEP_INDENT = 16;
const STEP_WIDTH = CONTENT_WIDTH - STEP_INDENT;
const COMMAND_PANEL = { paddingX: 7, paddingY: 4, radius: 4, fill: COLORS.softFill };
const COMMAND_TEXT = { ...TEXT_STYLES.code, size: 7.5 };

function createStep(fonts: FontSet, { title, text, command }: Step, index: number): Box {
  const description = stackBoxes([
    createText(fonts, title, TEXT_STYLES.strong),
    createText(fonts, text, TEXT_STYLES.body, STEP_WIDTH),
  ]);
  const commandPanel =
    command !== undefined &&
    createPanel(createText(fonts, command, COMMAND_TEXT), COMMAND_PANEL, STEP_WIDTH);
  return placeBoxes([
    { box: createText(fonts, `${index + 1}.`, TEXT_STYLES.strong) },
    { box: stackBoxes([description, commandPanel], 4), x: STEP_INDENT },
  ]);
}

export function createVerificationSection({ fonts }: ReportContext): Section {
  const scope = stackBoxes([
    createText(fonts, 'What a timestamp shows', TEXT_STYLES.strong),
    createText(fonts, SCOPE, TEXT_STYLES.body),
  ]);
  const steps = STEPS.map((step, index) => createStep(fonts, step, index));
  const block: Block = { ...stackBoxes([scope, ...steps], 8), marginTop: 8 };
  return { title: 'How to verify', blocks: [block] };
}
