import type { Size } from '@blinkbench/engine/circuit';
import type { StillPicture } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { FONT_FAMILIES, THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { useRef, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

const LONG_SIDE_PX = 1600;

interface PictureCaptureProps {
  pictures: StillPicture[];
  /** Receives one Base64 PNG for each of `pictures`. */
  onCapture: (images: string[]) => void;
}

/** Scales a size so that its long side has `LONG_SIDE_PX`, in units of `pixelRatio` pixels. */
function fitSize({ width, height }: Size, pixelRatio: number): Size {
  const scale = LONG_SIDE_PX / pixelRatio / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Draws `pictures` off screen, and rasterizes them once. */
export function PictureCapture({ pictures, onCapture }: PictureCaptureProps): ReactElement {
  const { svgPixelRatio } = useAdapters().fileTransfer;
  const svgsRef = useRef<(Svg | null)[]>([]);

  function capturePictures(): void {
    // Without a size, iOS returns nothing for a view that it has not drawn yet.
    const requests = pictures.map(
      ({ rect }, index) =>
        new Promise<string>((resolve) => svgsRef.current[index]?.toDataURL(resolve, fitSize(rect, svgPixelRatio))),
    );
    void Promise.all(requests).then(onCapture);
  }

  return (
    // Android rasterizes only a view that it has drawn, and draws none that is empty or fully transparent.
    <View aria-hidden className="absolute h-px w-px overflow-hidden opacity-[0.01]" onLayout={capturePictures}>
      {pictures.map(({ rect, content }, index) => (
        <Svg
          key={index}
          ref={(svg) => {
            svgsRef.current[index] = svg;
          }}
          style={{ position: 'absolute' }}
          {...fitSize(rect, PixelRatio.get())}
          viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}
          preserveAspectRatio="none"
        >
          <Rect {...rect} fill={THEME_COLORS.light.page} />
          {/* A browser rasterizes without the page's fonts. */}
          <G fontFamily={`${FONT_FAMILIES.monoBold}, monospace`}>{content}</G>
        </Svg>
      ))}
    </View>
  );
}
