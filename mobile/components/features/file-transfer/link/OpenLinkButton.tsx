import { findLinkFragment, parseLinkFragment } from '@blinkbench/contracts/links';
import { IconButton, PromptDialog } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

/** Opens a pasted link. */
export function OpenLinkButton(): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function describeFault(text: string): string | undefined {
    const fragment = findLinkFragment(text);
    if (fragment === undefined) return t('paste.notLink');
    const result = parseLinkFragment(fragment);
    return 'fault' in result
      ? `${t(`faults.${result.fault}.title`)}. ${t(`faults.${result.fault}.message`)}`
      : undefined;
  }

  return (
    <>
      <IconButton icon="link" label={t('paste.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PromptDialog
          title={t('paste.title')}
          label={t('paste.label')}
          hint={t('paste.hint')}
          confirmLabel={t('paste.open')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          getError={describeFault}
          onSubmit={(text) => navigation.navigate('Shared', { fragment: findLinkFragment(text) })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
