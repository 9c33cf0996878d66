import { Icon } from './Icon';

export const Card = ({ title, aside, children }) => (
  <section className="card" aria-label={title}>
    <header>
      <h2>{title}</h2>
      {aside}
    </header>
    {children}
  </section>
);

export const CollapsibleSection = ({ icon, title, summary, children }) => (
  <details className="collapsible">
    <summary>
      <span className="disc">
        <Icon name={icon} />
      </span>
      <span className="lines">
        <strong>{title}</strong>
        <span className="hint">{summary}</span>
      </span>
      <Icon name="chevron-down" size={20} />
    </summary>
    <div className="collapsible-content">{children}</div>
  </details>
);
