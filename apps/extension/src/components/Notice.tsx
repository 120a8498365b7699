import { CircleAlert, Info } from 'lucide-react';
import type { ReactNode, Ref } from 'react';

interface NoticeProps {
  severity: 'warning' | 'danger';
  title: string;
  detail?: string;
  icon?: ReactNode;
  ref?: Ref<HTMLDivElement>;
}

export function Notice({ severity, title, detail, icon, ref }: NoticeProps): ReactNode {
  const isError = severity === 'danger';
  return (
    <div ref={ref} className={`notice ${severity}`} role={isError ? 'alert' : 'status'}>
      {icon ?? (isError ? <CircleAlert /> : <Info />)}
      <div>
        <p className="notice-title">{title}</p>
        {detail !== undefined && <p className="caption">{detail}</p>}
      </div>
    </div>
  );
}
