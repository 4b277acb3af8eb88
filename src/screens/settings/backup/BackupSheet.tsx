import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, CheckRow, Notice, RowsCard, Sheet, Text, useGuardOnChange } from '../../../components/kit';
import { MOST_MEGABYTES } from '../../../services/backup/pieces';
import { dateFormats } from '../../../services/dates';
import { t, words } from '../../../services/words';
import {
  chooseSettings,
  closeBackupStep,
  restoreBackup,
  useBackup,
  type BackupStep,
} from '../../../stores/backup';
import { ContentsGrid } from './ContentsGrid';
import { ProgressBar } from './ProgressBar';

interface Page {
  title: string;
  subtitle?: string;
  children: ReactNode;
  footer: ReactNode;
}

type Step<Kind> = Extract<BackupStep, { kind: Kind }>;

function DoneButton(): ReactElement {
  return <Button label={t('common.done')} onPress={closeBackupStep} />;
}

function working({ work, percent }: Step<'working'>, stopping: boolean): Page {
  const title = t(`backup.work.${work}`);
  return {
    title,
    subtitle: t(stopping ? 'backup.stopping' : 'backup.keepOpen'),
    children: <ProgressBar label={title} percent={percent} />,
    footer: <Button tone="quiet" label={t('common.cancel')} disabled={stopping} onPress={closeBackupStep} />,
  };
}

function refused({ work, refusal }: Step<'refused'>): Page {
  return {
    title: t(`backup.failed.${work}`),
    children: (
      <>
        <Notice text={words({ key: `backup.refusal.${refusal}`, args: { megabytes: MOST_MEGABYTES } })} />
        <Text>{t('backup.unchanged')}</Text>
      </>
    ),
    footer: <DoneButton />,
  };
}

function saved({ name, contents }: Step<'saved'>): Page {
  return {
    title: t('backup.saved'),
    subtitle: name,
    children: (
      <>
        <ContentsGrid contents={contents} ifEmpty={t('backup.onlySettings')} />
        <Text>{t('backup.savedDetail')}</Text>
      </>
    ),
    footer: <DoneButton />,
  };
}

function preview({ backup, withSettings }: Step<'preview'>): Page {
  return {
    title: t('backup.preview'),
    subtitle: t('backup.savedAt', { time: dateFormats().dateAndTime.format(backup.savedAt) }),
    children: (
      <>
        <ContentsGrid contents={backup.contents} ifEmpty={t('backup.onlySettings')} />
        {withSettings !== null && (
          <RowsCard>
            <CheckRow
              icon="cog"
              label={t('backup.settings')}
              hint={t('backup.settingsHint')}
              value={withSettings}
              onChange={chooseSettings}
            />
          </RowsCard>
        )}
        <Text>{t('backup.adds')}</Text>
      </>
    ),
    footer: <Button icon="backup-restore" label={t('backup.restore')} onPress={restoreBackup} />,
  };
}

function restored({ added, withSettings, leftOut }: Step<'restored'>): Page {
  const anything = withSettings || Object.values(added).some((count) => count > 0);
  return {
    title: t(anything ? 'backup.restored' : 'backup.nothingAdded'),
    subtitle: t(anything ? 'backup.added' : 'backup.nothingAddedDetail'),
    children: (
      <>
        <ContentsGrid contents={added} />
        {withSettings && <Notice tone="success" text={t('backup.settingsRestored')} />}
        {leftOut > 0 && <Notice tone="warning" text={t('backup.leftOut', { count: leftOut })} />}
      </>
    ),
    footer: <DoneButton />,
  };
}

function pageOf(step: BackupStep, stopping: boolean): Page | null {
  switch (step.kind) {
    case 'working':
      return working(step, stopping);
    case 'refused':
      return refused(step);
    case 'saved':
      return saved(step);
    case 'preview':
      return preview(step);
    case 'restored':
      return restored(step);
    default:
      return null;
  }
}

/** One sheet for every step, so that it stays up from one to the next and nothing else can be tapped. */
export function BackupSheet(): ReactElement | null {
  const { step, stopping } = useBackup();
  const guarded = useGuardOnChange(step.kind);
  const page = pageOf(step, stopping);
  return (
    page && <Sheet {...page} footer={<View ref={guarded}>{page.footer}</View>} onClose={closeBackupStep} />
  );
}
