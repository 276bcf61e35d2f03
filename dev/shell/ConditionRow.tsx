import { conditions, useObservableState } from '../browser/previewState';
import { DEFAULT_CONDITIONS } from '../shared/conditions';
import type { ConditionControl } from './conditionControls';

export function ConditionRow({ control }: { control: ConditionControl }) {
  const { name, label, options } = control;
  const value = useObservableState(conditions)[name];
  return (
    <label className="panel-row">
      {label}
      <select
        data-changed={value !== DEFAULT_CONDITIONS[name]}
        value={String(value)}
        onChange={(event) =>
          conditions.update({ [name]: options[event.target.selectedIndex]?.[0] })
        }
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
