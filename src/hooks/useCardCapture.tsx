import pTimeout from 'p-timeout';
import { useState } from 'react';
import type { View } from 'react-native';

import { CardExportView, type CardExportViewProps } from '@/src/components/card/CardExportView';
import { useServices } from '@/src/contexts/servicesContext';
import { planPhotoExport, planStickerExport } from '@/src/features/card/exportPlan';
import type { Card } from '@/src/types/card';
import type { CaptureOptions } from '@/src/types/cardServices';
import type { ExportedFile } from '@/src/types/services';

type CaptureRequest = Pick<CardExportViewProps, 'layout' | 'plan' | 'photoUri'>;

const STEP_TIMEOUT_MS = 30_000;

const withTimeout = <Result,>(step: Promise<Result>) =>
  pTimeout(step, { milliseconds: STEP_TIMEOUT_MS });

/** Renders a card to a file. `exportView` must be mounted, and captures must not overlap. */
export function useCardCapture() {
  const { cropPhoto, captureView } = useServices().card;
  const [viewProps, setViewProps] = useState<CardExportViewProps | null>(null);

  const mountView = (request: CaptureRequest) =>
    new Promise<View>((onReady, onError) => setViewProps({ ...request, onReady, onError }));

  const captureRequest = (request: CaptureRequest, file: Omit<CaptureOptions, 'pixelSize'>) =>
    withTimeout(mountView(request))
      .then((view) =>
        withTimeout(captureView(view, { ...file, pixelSize: request.plan.pixelSize })),
      )
      .finally(() => setViewProps(null));

  const capturePhoto = async (card: Card): Promise<ExportedFile> => {
    const plan = planPhotoExport(card);
    const photoUri = plan.isPhotoUnchanged
      ? card.photo.uri
      : await withTimeout(cropPhoto(card.photo.uri, plan.cropRect, plan.pixelSize));
    const name = `runprint-${card.content.isoDate}.jpg`;
    return captureRequest(
      { layout: card.layout, plan, photoUri },
      { name, mimeType: 'image/jpeg' },
    );
  };

  /** Resolves with null when no block is visible. */
  const captureSticker = async (card: Card): Promise<ExportedFile | null> => {
    const plan = planStickerExport(card);
    if (!plan) return null;
    const name = `runprint-${card.content.isoDate}-sticker.png`;
    return captureRequest(
      { layout: card.layout, plan, photoUri: null },
      { name, mimeType: 'image/png' },
    );
  };

  return {
    capturePhoto,
    captureSticker,
    exportView: viewProps && <CardExportView {...viewProps} />,
  };
}
