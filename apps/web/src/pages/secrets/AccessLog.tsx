import { ACCESS_RESULT_TEXTS, EMPTY_ACCESS_LOG_MESSAGE, formatEventTime } from '@ebbkey/client';
import { useAccessLog } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { ClockText } from '../../components/ClockText';
import { ListStatus } from '../../components/ListStatus';
import { ItemRow, Section } from '../../components/Section';
import { StatusName } from '../../components/StatusName';
import text from '../../styles/text.module.css';

export function AccessLog({ secretId }: { secretId: string }): ReactNode {
  const accessLog = useAccessLog(secretId);
  return (
    <Section title="Access log">
      {/* Focusable so that the keyboard can scroll it on a page without buttons. */}
      <ul tabIndex={accessLog.items.length > 0 ? 0 : undefined}>
        {accessLog.items.map(({ id, at, ip, result }) => (
          <ItemRow
            key={id}
            title={<StatusName status={ACCESS_RESULT_TEXTS[result]} />}
            description={<code>{ip}</code>}
          >
            <time className={text.caption} dateTime={at}>
              <ClockText format={(nowMs) => formatEventTime(at, nowMs)} />
            </time>
          </ItemRow>
        ))}
      </ul>
      <ListStatus
        list={accessLog}
        emptyState={<p className={text.muted}>{EMPTY_ACCESS_LOG_MESSAGE}</p>}
      />
    </Section>
  );
}
