import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './QrCamera';

const PAUSE_MS = 150;
/** Enough for a label at arm's length, and quick to decode on a cheap phone. */
const FRAME_WIDTH = 800;

async function readCodes(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (text: string) => void
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  try {
    // Loaded on first use, from our own server. expo-camera's decoder would come from a CDN.
    const { default: decode } = await import('jsqr');
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    const canvas = document.createElement('canvas');
    const frame = canvas.getContext('2d', { willReadFrequently: true });
    while (frame && !signal.aborted) {
      const width = Math.min(FRAME_WIDTH, video.videoWidth);
      const height = Math.round((width * video.videoHeight) / video.videoWidth);
      Object.assign(canvas, { width, height });
      frame.drawImage(video, 0, 0, width, height);
      const { data } = frame.getImageData(0, 0, width, height);
      const code = decode(data, width, height, { inversionAttempts: 'dontInvert' });
      if (code?.data) onCode(code.data);
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function QrCamera({ onCode, onFault }: QrCameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (!video.current) return;
    const reading = new AbortController();
    readCodes(video.current, reading.signal, (text) => report(text)).catch(
      (error: Error) => {
        if (reading.signal.aborted) return;
        onFault(error.name === 'NotAllowedError' ? 'refused' : 'unavailable');
      }
    );
    return () => reading.abort();
  }, [onFault]);
  return (
    <video
      ref={video}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
