import { useRef, useState } from 'react';

import { useDialog } from '@/src/contexts/dialogContext';
import { useServices } from '@/src/contexts/servicesContext';
import type { Card, CardLayout } from '@/src/types/card';
import type { ExportedFile } from '@/src/types/services';

import { useCardCapture } from './useCardCapture';
import { useToast } from './useToast';

export type ExportKind = 'photo' | 'sticker';
export type ExportAction = 'save' | 'share' | 'copy';

/** A small photo can be saved in less time than a double tap takes. */
const DOUBLE_TAP_MS = 600;

const FAILURE_MESSAGES: Record<ExportAction, string> = {
  save: 'The image could not be saved. Check your free space and try again.',
  share: 'The image could not be shared. Check your free space and try again.',
  copy: 'The image could not be copied. Try again.',
};

/** `exportView` must be rendered outside any scroll view. */
export function useCardExport() {
  const { card: cardServices, system } = useServices();
  const { capturePhoto, captureSticker, exportView } = useCardCapture();
  const showDialog = useDialog();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);
  const isLocked = useRef(false);
  const lastSave = useRef<{ layout: CardLayout; kind: ExportKind; startTime: number }>(null);

  const shareImage = async (file: ExportedFile) => {
    await system.shareFile(file);
    return true;
  };

  const explainRefusedAccess = async (file: ExportedFile) => {
    const choice = await showDialog({
      title: 'Allow saving to photos',
      message:
        'Runprint is not allowed to add images to your photo library. You can allow this in Settings, or share the image instead.',
      actions: [
        { value: 'settings', label: 'Open Settings', variant: 'primary' },
        { value: 'share', label: 'Share instead' },
      ],
      dismissLabel: 'Not now',
    });
    if (choice === 'settings') await system.openAppSettings();
    return choice === 'share' && shareImage(file);
  };

  const saveImage = async (file: ExportedFile) => {
    if ((await cardServices.saveToLibrary(file)) === 'denied') return explainRefusedAccess(file);
    showToast('Saved');
    return true;
  };

  const copyImage = async (file: ExportedFile) => {
    await cardServices.copyImage(file);
    showToast('Copied');
    return true;
  };

  const runExport = async (card: Card, kind: ExportKind, action: ExportAction) => {
    const file = await (kind === 'photo' ? capturePhoto(card) : captureSticker(card));
    if (file) return { save: saveImage, share: shareImage, copy: copyImage }[action](file);
    showToast('A sticker needs at least one visible block.', 'info');
    return false;
  };

  const isDoubleTap = ({ layout }: Card, kind: ExportKind) =>
    lastSave.current?.layout === layout &&
    lastSave.current.kind === kind &&
    Date.now() - lastSave.current.startTime < DOUBLE_TAP_MS;

  /** Resolves with whether the image left the app. Never rejects, and ignores a call while busy. */
  const exportCard = async (card: Card, kind: ExportKind, action: ExportAction) => {
    if (isLocked.current || (action === 'save' && isDoubleTap(card, kind))) return false;
    const startTime = Date.now();
    isLocked.current = true;
    setIsExporting(true);
    const isExported = await runExport(card, kind, action).catch(() => {
      showToast(FAILURE_MESSAGES[action], 'error');
      return false;
    });
    if (isExported && action === 'save')
      lastSave.current = { layout: card.layout, kind, startTime };
    isLocked.current = false;
    setIsExporting(false);
    return isExported;
  };

  return { exportCard, isExporting, exportView };
}
