import { conditions, storeAccount, useObservableState } from '../browser/previewState';
import { DEFAULT_CONDITIONS } from '../shared/conditions';
import type { LaunchOptions } from '../shared/previewProtocol';
import { CONTROL_GROUPS } from './conditionControls';
import { ConditionRow } from './ConditionRow';

interface DevelopmentPanelProps {
  onLaunch(options: LaunchOptions): void;
  onApprovePurchases(): void;
}

export function DevelopmentPanel({ onLaunch, onApprovePurchases }: DevelopmentPanelProps) {
  const { pendingProductIds } = useObservableState(storeAccount);
  return (
    <aside className="panel" aria-label="Development panel">
      <header>
        <img src="/icon.svg" alt="" width={40} height={40} />
        <div>
          <h1>Scuffproof</h1>
          <p>The phone app on a simulated device</p>
        </div>
      </header>
      <section>
        <h2>Data</h2>
        <button className="primary" onClick={() => onLaunch({ data: 'standard' })}>
          Load sample rentals
        </button>
        <div className="button-grid">
          <button onClick={() => onLaunch({ data: 'longestText' })}>Longest text</button>
          <button onClick={() => onLaunch({ data: 'manyRentals' })}>500 rentals</button>
          <button onClick={() => onLaunch({})}>Relaunch app</button>
          <button onClick={() => onLaunch({ data: 'empty', conditions: DEFAULT_CONDITIONS })}>
            Reset everything
          </button>
        </div>
        <p>Loading replaces the device’s rentals.</p>
      </section>
      {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
        <section key={title}>
          <h2>{title}</h2>
          {controls.map((control) => (
            <ConditionRow key={control.name} control={control} />
          ))}
        </section>
      ))}
      {pendingProductIds.length > 0 && (
        <button className="primary" onClick={onApprovePurchases}>
          Approve pending purchase
        </button>
      )}
      <button onClick={() => conditions.update(DEFAULT_CONDITIONS)}>
        Restore default conditions
      </button>
    </aside>
  );
}
