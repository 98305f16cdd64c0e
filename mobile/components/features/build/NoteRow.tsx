import { BottomSheet, Button, Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

/** The first line of the note that came with a link, which opens the whole note. */
export function NoteRow({ note, onRemove }: { note: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation('sharing', 'note');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SpringPressable
        aria-label={t('read')}
        pressedScale={0.99}
        className="min-h-11 flex-row items-center gap-2.5 border-b border-line bg-accent-tint px-4"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="message-square" size={16} color="accentInk" />
        <Text variant="caption" numberOfLines={1} className="flex-1 text-ink">
          {note}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </SpringPressable>
      <BottomSheet isOpen={isOpen} title={t('label')} onClose={() => setIsOpen(false)}>
        <Text selectable>{note}</Text>
        <Button variant="dangerTint" size="sm" label={t('remove')} onPress={onRemove} />
      </BottomSheet>
    </>
  );
}
