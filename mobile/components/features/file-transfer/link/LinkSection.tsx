import { createCircuitLink } from '@blinkbench/contracts/links';
import { MAX_NOTE_LENGTH, type CircuitContent } from '@blinkbench/contracts/records';
import { CircuitThumbnail } from '@blinkbench/mobile/components/features/circuit-canvas';
import {
  Banner,
  BottomSheet,
  Button,
  Icon,
  IconButton,
  PromptDialog,
  SpringPressable,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { CAN_SHARE_TEXT, copyText, shareText } from '@blinkbench/mobile/src/lib/text-sharing';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_QR_BYTE_COUNT, QrCode } from './QrCode';

const TILE_CLASS = 'min-h-40 flex-1 basis-0 items-center justify-center gap-1 rounded-tile border border-line p-2.5';
/** Leaves space for the sheet's header, so that the whole code is in view. */
const MAX_QR_HEIGHT_FRACTION = 0.6;

function QrTile({ title, link }: { title: string; link: string }): ReactElement {
  const { t } = useTranslation('sharing', 'qr');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { height } = useWindowDimensions();
  if (link.length > MAX_QR_BYTE_COUNT) {
    return (
      <View className={TILE_CLASS}>
        <Icon name="slash" color="muted" />
        <Text variant="caption" className="text-center">
          {t('tooLarge')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <SpringPressable aria-label={t('enlargeLabel')} className={TILE_CLASS} onPress={() => setIsEnlarged(true)}>
        <QrCode text={link} label={t('label')} />
        <Text variant="label" className="text-center">
          {t('caption')}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="maximize-2" size={13} color="accentInk" />
          <Text variant="label" className="text-caption text-accent-ink">
            {t('enlarge')}
          </Text>
        </View>
      </SpringPressable>
      <BottomSheet isOpen={isEnlarged} title={t('caption')} subtitle={title} onClose={() => setIsEnlarged(false)}>
        <View className="w-full self-center" style={{ maxWidth: height * MAX_QR_HEIGHT_FRACTION }}>
          <QrCode text={link} label={t('label')} />
        </View>
      </BottomSheet>
    </>
  );
}

interface LinkSectionProps {
  circuit: CircuitContent;
  onNoteChange: (note: string | undefined) => void;
  onExportFile: () => void;
}

export function LinkSection({ circuit, onNoteChange, onExportFile }: LinkSectionProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { siteUrl } = useAdapters();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const link = createCircuitLink(siteUrl, circuit);
  if (link === undefined) {
    return (
      <>
        <Banner tone="warning" title={t('link.tooLargeTitle')} message={t('link.tooLargeMessage')} />
        <Button icon="cpu" label={t('link.sendFile')} onPress={onExportFile} />
      </>
    );
  }
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1 basis-0 overflow-hidden rounded-tile border border-accent-wash bg-accent-wash p-2.5">
          <View className="absolute inset-0">
            <CircuitThumbnail schematic={circuit} />
          </View>
        </View>
        <QrTile title={circuit.title} link={link} />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant={CAN_SHARE_TEXT ? 'outline' : 'primary'}
          icon="link"
          className="shrink grow px-3"
          label={t('link.copy')}
          onPress={() => void copyText(link, t('link.copied'))}
        />
        {CAN_SHARE_TEXT && (
          <Button
            icon="share"
            className="shrink grow px-3"
            label={t('link.share')}
            onPress={() => shareText(circuit.title, link)}
          />
        )}
      </View>
      <Banner
        tone="accent"
        icon="shield"
        className="pr-1"
        message={t(circuit.note ? 'link.privacyWithNote' : 'link.privacy')}
        trailing={
          circuit.note ? (
            <IconButton variant="ghost" icon="edit-2" label={t('note.edit')} onPress={() => setIsEditingNote(true)} />
          ) : (
            <Button
              variant="link"
              size="sm"
              icon="plus"
              className="px-2"
              label={t('note.add')}
              onPress={() => setIsEditingNote(true)}
            />
          )
        }
      />
      {isEditingNote && (
        <PromptDialog
          multiline
          numberOfLines={4}
          title={t(circuit.note ? 'note.edit' : 'note.add')}
          label={t('note.label')}
          hint={t('note.hint')}
          defaultValue={circuit.note}
          getError={(text) =>
            text.length > MAX_NOTE_LENGTH ? t('account:fieldErrors.tooLong', { count: MAX_NOTE_LENGTH }) : undefined
          }
          onSubmit={(text) => onNoteChange(text || undefined)}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </>
  );
}
