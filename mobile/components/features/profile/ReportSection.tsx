import { listBadges, type Achievements } from '@blinkbench/mobile/components/features/achievements';
import { BottomSheet, Button, ListGroup, ListRow, SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { CAN_SHARE_TEXT, copyText, shareText } from '@blinkbench/mobile/src/lib/text-sharing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { buildReportGroups, formatReportText } from './progress-report';

interface ReportProps {
  displayName: string;
  achievements: Achievements;
}

function ReportSheet({ displayName, achievements, onClose }: ReportProps & { onClose: () => void }): ReactElement {
  const { t, language } = useTranslation('profile');
  const earnedBadgeIds = listBadges(achievements.totals).flatMap(({ id, isEarned }) => (isEarned ? [id] : []));
  const groups = buildReportGroups(t, achievements, earnedBadgeIds);
  const subtitle = `${displayName}\n${new Date().toLocaleDateString(language, { dateStyle: 'long' })}`;
  const text = formatReportText(`${t('report.heading')}\n${subtitle}`, groups);

  function copyReport(): void {
    onClose();
    void copyText(text, t('report.copied'));
  }

  return (
    <BottomSheet isOpen title={t('report.title')} subtitle={subtitle} onClose={onClose}>
      <View className="flex-row gap-2 pb-1">
        {CAN_SHARE_TEXT && (
          <Button
            icon="share"
            className="flex-1"
            label={t('report.share')}
            onPress={() => shareText(t('report.heading'), text)}
          />
        )}
        <Button
          variant={CAN_SHARE_TEXT ? 'outline' : 'primary'}
          icon="copy"
          className="flex-1"
          label={t('common:actions.copy')}
          onPress={copyReport}
        />
      </View>
      {groups.map(({ title, rows }) => (
        <View key={title} className="gap-2">
          <SectionLabel hasMarker title={title} />
          <ListGroup className="rounded-input">
            {rows.map(({ label, value }, index) => (
              <View key={index} className="flex-row items-center gap-3 py-2.5">
                <Text className="flex-1">{label}</Text>
                <Text variant="label">{value}</Text>
              </View>
            ))}
          </ListGroup>
        </View>
      ))}
    </BottomSheet>
  );
}

export function ReportSection(reportProps: ReportProps): ReactElement {
  const { t } = useTranslation('profile');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListGroup>
        <ListRow
          icon="file-text"
          title={t('report.title')}
          subtitle={t('report.hint')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <ReportSheet {...reportProps} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
