import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { Row, Stack } from '../../../components/ui';
import { FramingOutline } from '../../../components/vehicle/FramingOutline';
import { spacing } from '../../../design-system';
import { findPickupPhoto, getShotId } from '../../../domain/captureShots';
import { fitSize, getUprightSize, type Size } from '../../../domain/photoGeometry';
import type { CaptureLayout } from '../captureLayout';
import { useCameraZoom } from '../hooks/useCameraZoom';
import type { Capture } from '../useCaptureScreen';
import { CameraFrame } from './CameraFrame';
import { CameraProblemView } from './CameraProblemView';
import { CaptureNotice } from './CaptureNotice';
import { findNotice } from './findNotice';
import { Instruction } from './Instruction';
import { LocationChip, StatusChip, ZoomButton } from './ViewfinderChips';
import { ViewfinderFooter } from './ViewfinderFooter';

const PICKUP_OVERLAY_OPACITY = 0.4;
const MIN_CONTROLS_SIDE = 288;

/** The controls float on the frame, and spread into the area around it only if it is too small. */
function getControlsSize(frame: Size, area: Size): Size {
  return {
    width: Math.max(frame.width, Math.min(area.width, MIN_CONTROLS_SIDE)),
    height: Math.max(frame.height, Math.min(area.height, MIN_CONTROLS_SIDE)),
  };
}

function hasOtherOrientation(photo: Size, frame: Size): boolean {
  return (photo.width - photo.height) * (frame.width - frame.height) < 0;
}

/** The sensor's whole frame, with the guides that are fitted to it and the controls that float on it. */
export function Viewfinder({ capture, layout }: { capture: Capture; layout: CaptureLayout }) {
  const { scope, shot, camera } = capture;
  const { size, onLayout } = useMeasuredSize();
  const frame = fitSize(layout.frameAspect, size);
  const zoom = useCameraZoom(camera.state, getShotId(shot));
  const pickupPhoto = findPickupPhoto(scope, shot);
  const [isOverlayOn, setIsOverlayOn] = useState(false);
  const isLive = camera.problem === null;
  const notice = findNotice(capture);
  // On a small frame, a notice above the thumbnails would cover the car.
  const hasFooter = !(notice && layout.isCompact);

  return (
    <View testID="viewfinder" onLayout={onLayout} style={[styles.area, layout.viewfinderStyle]}>
      <CameraFrame capture={capture} frame={frame} zoom={zoom}>
        {isLive && pickupPhoto && isOverlayOn ? (
          <View testID="pickup-overlay" style={styles.pickupOverlay}>
            <PhotoImage
              photo={pickupPhoto}
              size="rendition"
              label="Pickup photo over the camera"
              style={styles.fill}
            />
          </View>
        ) : (
          isLive && (
            <FramingOutline
              slotKey={shot.slotKey}
              powerType={scope.record.rental.powerType}
              frame={frame}
            />
          )
        )}
      </CameraFrame>
      <Stack gap="sm" style={[styles.controls, isLive ? getControlsSize(frame, size) : size]}>
        {camera.problem ? (
          <CameraProblemView camera={camera} problem={camera.problem} />
        ) : (
          <Stack isFlexible style={styles.guides}>
            {!layout.isHeaderInPanel && <Instruction capture={capture} isOverlay />}
            <Row isSpread style={styles.chips}>
              <Row gap="xs" isWrapping style={styles.statusChips}>
                <LocationChip status={capture.locationStatus} />
                {pickupPhoto &&
                  hasOtherOrientation(getUprightSize(pickupPhoto), layout.frameAspect) && (
                    <StatusChip icon="sync" label="Turn the phone to match" isHighlighted />
                  )}
              </Row>
              <ZoomButton zoom={zoom} />
            </Row>
          </Stack>
        )}
        {notice && <CaptureNotice {...notice} />}
        {hasFooter && (
          <ViewfinderFooter
            capture={capture}
            pickupPhoto={isLive ? pickupPhoto : undefined}
            isOverlayOn={isOverlayOn}
            onToggleOverlay={() => setIsOverlayOn(!isOverlayOn)}
          />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  pickupOverlay: { flex: 1, opacity: PICKUP_OVERLAY_OPACITY },
  // `box-none` lets a tap or a pinch between the controls reach the camera.
  controls: { position: 'absolute', padding: spacing.sm, pointerEvents: 'box-none' },
  guides: { overflow: 'hidden', pointerEvents: 'box-none' },
  chips: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  statusChips: { flex: 1, paddingTop: spacing.sm, pointerEvents: 'none' },
});
