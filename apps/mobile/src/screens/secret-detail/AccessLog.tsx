import { ACCESS_RESULT_TEXTS, EMPTY_ACCESS_LOG_MESSAGE, formatEventTime } from '@ebbkey/client';
import { useAccessLog } from '@ebbkey/client/react';
import type { AccessEvent } from '@ebbkey/shared';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ClockText } from '../../components/ClockText';
import { PagedList } from '../../components/PagedList';
import { useRowStyles } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

interface AccessLogProps {
  secretId: string;
  /** Shown above the log, and scrolls with it. */
  children: ReactNode;
}

export function AccessLog({ secretId, children }: AccessLogProps): ReactNode {
  const rowStyles = useRowStyles();
  const accessLog = useAccessLog(secretId);
  return (
    <PagedList
      list={accessLog}
      renderItem={renderAccessEventRow}
      header={
        <>
          {children}
          <Section label="Access log" />
        </>
      }
      emptyState={
        <View style={rowStyles.row}>
          <Text color="textMuted" style={rowStyles.text}>
            {EMPTY_ACCESS_LOG_MESSAGE}
          </Text>
        </View>
      }
    />
  );
}

function renderAccessEventRow({ item }: { item: AccessEvent }): ReactElement {
  return <AccessEventRow {...item} />;
}

function AccessEventRow({ at, ip, result }: AccessEvent): ReactNode {
  const rowStyles = useRowStyles();
  const { name, color } = ACCESS_RESULT_TEXTS[result];
  return (
    <View accessible style={[rowStyles.row, rowStyles.divider]}>
      <View style={rowStyles.text}>
        <Text color={color}>{name}</Text>
        <Text variant="monoCaption" color="textMuted" selectable>
          {ip}
        </Text>
      </View>
      <ClockText
        variant="caption"
        color="textMuted"
        formatText={(nowMs) => formatEventTime(at, nowMs)}
      />
    </View>
  );
}
