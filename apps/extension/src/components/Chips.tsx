import type { ComponentProps, ReactNode } from 'react';

interface ChipGroupProps {
  legend: string;
  message?: ReactNode;
  children: ReactNode;
}

export function ChipGroup({ legend, message, children }: ChipGroupProps): ReactNode {
  return (
    <fieldset className="field">
      <legend className="section-label">{legend}</legend>
      <div className="chips">{children}</div>
      {message}
    </fieldset>
  );
}

/** A native radio button or checkbox, drawn as a chip. */
export function Chip({ children, ...inputProps }: ComponentProps<'input'>): ReactNode {
  return (
    <label className="chip">
      <input {...inputProps} />
      {children}
    </label>
  );
}
