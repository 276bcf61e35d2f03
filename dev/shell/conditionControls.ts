import type { Conditions } from '../shared/conditions';

/** One row of the panel: a condition and its values, each with a label. */
export type ConditionControl = {
  [Name in keyof Conditions]: { name: Name; label: string; options: [Conditions[Name], string][] };
}[keyof Conditions];

const PERMISSION_OPTIONS: [Conditions['cameraPermission'], string][] = [
  ['granted', 'Allowed'],
  ['requestable', 'Not asked yet'],
  ['blocked', 'Denied'],
];

// prettier-ignore
export const CONTROL_GROUPS: Record<string, ConditionControl[]> = {
  Device: [
    { name: 'fontScale', label: 'Text size', options: [[1, '100%'], [1.3, '130%'], [2, '200%']] },
    { name: 'isOnline', label: 'Network', options: [[true, 'Online'], [false, 'Offline']] },
    { name: 'camera', label: 'Camera', options: [['normal', 'Working'], ['dark', 'Dark garage'], ['blurred', 'Blurred'], ['failing', 'Failing'], ['absent', 'Absent']] },
    { name: 'hasLocationFix', label: 'Location signal', options: [[true, 'Good'], [false, 'None']] },
    { name: 'storage', label: 'Storage', options: [['normal', 'Plenty'], ['low', 'Low'], ['full', 'Full'], ['failing', 'Writes fail']] },
    { name: 'database', label: 'Database', options: [['normal', 'Working'], ['slow', 'Slow'], ['stalled', 'Stalled'], ['failing', 'Failing']] },
  ],
  Permissions: [
    { name: 'cameraPermission', label: 'Camera access', options: PERMISSION_OPTIONS },
    { name: 'locationPermission', label: 'Location access', options: PERMISSION_OPTIONS },
    { name: 'permissionPromptResult', label: 'Answer to a prompt', options: [['granted', 'Allow'], ['blocked', 'Deny']] },
  ],
  Services: [
    { name: 'authority', label: 'Timestamp authority', options: [['grant', 'Grants'], ['refuse', 'Refuses'], ['silent', 'Silent']] },
    { name: 'map', label: 'Map', options: [['image', 'Loads'], ['error', 'Fails'], ['hang', 'Hangs'], ['noToken', 'No token']] },
    { name: 'billing', label: 'Purchase', options: [['success', 'Succeeds'], ['cancelled', 'Cancelled'], ['failed', 'Fails'], ['pending', 'Awaits approval'], ['finishFails', 'Is redelivered'], ['unavailable', 'Store unavailable'], ['hang', 'Prices never load']] },
  ],
};
