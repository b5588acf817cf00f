import { CAMERA_ANIMATION_MS } from '../camera';

const interpolateValue = (start, end, fraction) => start + (end - start) * fraction;

/**
 * Holds what changes with every frame of a gesture: the camera, and the pin being dragged. It is outside
 * React's state so that only the layers re-render, and the gesture handlers are not rebuilt. `grab` is
 * the draggable pin under the finger, with the point at which it was touched.
 */
export function createViewStore(initialCamera) {
  let state = { camera: initialCamera, grab: null, draggedPin: null, isPanning: false };
  let animationFrame = null;
  const listeners = new Set();

  function changeState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const stopAnimation = () => cancelAnimationFrame(animationFrame);

  function animateCamera(target) {
    stopAnimation();
    const start = state.camera;
    const startMs = Date.now();
    function drawFrame() {
      const progress = Math.min((Date.now() - startMs) / CAMERA_ANIMATION_MS, 1);
      const fraction = 1 - (1 - progress) ** 3;
      // Interpolating the scale, not the zoom, keeps the target moving in a straight line on the screen.
      const scale = interpolateValue(2 ** -start.zoom, 2 ** -target.zoom, fraction);
      const camera = {
        lat: interpolateValue(start.lat, target.lat, fraction),
        lng: interpolateValue(start.lng, target.lng, fraction),
        zoom: -Math.log2(scale),
      };
      changeState({ camera: progress < 1 ? camera : target });
      if (progress < 1) animationFrame = requestAnimationFrame(drawFrame);
    }
    animationFrame = requestAnimationFrame(drawFrame);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setCamera(camera) {
      stopAnimation();
      changeState({ camera });
    },
    changeState,
    animateCamera,
    stopAnimation,
  };
}
