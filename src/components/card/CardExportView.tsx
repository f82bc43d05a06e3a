import { PixelRatio } from 'react-native';

import { useServices } from '@/src/contexts/servicesContext';
import type { ExportPlan } from '@/src/features/card/exportPlan';
import type { CardLayout } from '@/src/types/card';
import type { CaptureSurfaceProps } from '@/src/types/cardServices';

import { CardBlockLayer } from './CardBlockLayer';
import { CardDimming } from './CardDimming';

export type CardExportViewProps = Pick<CaptureSurfaceProps, 'photoUri' | 'onReady' | 'onError'> & {
  layout: CardLayout;
  plan: ExportPlan;
};

/** Lays the card out at one screen pixel per exported pixel, so that nothing is upscaled. */
export function CardExportView({ layout, plan, ...surfaceProps }: CardExportViewProps) {
  const { CaptureSurface } = useServices().card;
  const { scene, viewport, pixelSize } = plan;
  const size = {
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
  };

  return (
    <CaptureSurface size={size} {...surfaceProps}>
      {surfaceProps.photoUri !== null && <CardDimming layout={layout} size={size} />}
      <CardBlockLayer
        blocks={layout.blocks}
        scene={scene}
        pointSize={size.width / viewport.width}
        origin={viewport}
      />
    </CaptureSurface>
  );
}
