import type { StillPicture } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { FONT_FAMILIES, THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

const LONG_SIDE_PX = 1600;

interface PictureCaptureProps {
  pictures: StillPicture[];
  /** Receives one Base64 PNG for each of `pictures`. */
  onCapture: (images: string[]) => void;
}

/** Draws `pictures` out of sight, and rasterizes them once. */
export function PictureCapture({ pictures, onCapture }: PictureCaptureProps): ReactElement {
  const { svgPixelRatio } = useAdapters().fileTransfer;
  const svgsRef = useRef<(Svg | null)[]>([]);

  function capturePictures(): void {
    const requests = svgsRef.current.map((svg) => new Promise<string>((resolve) => svg?.toDataURL(resolve)));
    void Promise.all(requests).then(onCapture);
  }

  return (
    // Android rasterizes only a view that it has drawn, and draws none that is empty or fully transparent.
    <View aria-hidden className="absolute h-px w-px overflow-hidden opacity-[0.01]" onLayout={capturePictures}>
      {pictures.map(({ rect, content }, index) => {
        const scale = LONG_SIDE_PX / svgPixelRatio / Math.max(rect.width, rect.height);
        return (
          <Svg
            key={index}
            ref={(svg) => {
              svgsRef.current[index] = svg;
            }}
            style={{ position: 'absolute' }}
            width={Math.round(rect.width * scale)}
            height={Math.round(rect.height * scale)}
            viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}
            preserveAspectRatio="none"
          >
            <Rect {...rect} fill={THEME_COLORS.light.page} />
            {/* A browser rasterizes without the page's fonts. */}
            <G fontFamily={`${FONT_FAMILIES.monoBold}, monospace`}>{content}</G>
          </Svg>
        );
      })}
    </View>
  );
}
