import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Draws system UI, such as a permission prompt, above the app. Resolves with the selected action. */
export function showSystemOverlay<Action extends string>(
  title: string,
  content: ReactNode,
  actions: Action[],
): Promise<Action> {
  const container = document.getElementById('phone')!.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise(resolve => {
    function selectAction(action: Action): void {
      root.unmount();
      container.remove();
      resolve(action);
    }

    root.render(
      <section className="system-overlay" aria-label={title}>
        <strong>{title}</strong>
        {content}
        {actions.map(action => (
          <button key={action} onClick={() => selectAction(action)}>
            {action}
          </button>
        ))}
      </section>,
    );
  });
}
