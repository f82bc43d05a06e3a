import { colors } from '@/constants/theme';

const MAX_PHONE_WIDTH = 600;

export function isDesktopWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the same URL in a frame of phone size, so that window dimensions match a phone's. */
export function mountPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.src = window.location.href;
  frame.title = 'Runprint';
  frame.allow = 'clipboard-write';
  Object.assign(frame.style, {
    width: '390px',
    height: 'min(844px, 100vh - 56px)',
    border: `12px solid ${colors.background}`,
    borderRadius: '36px',
    background: colors.background,
  });
  Object.assign(document.body.style, {
    display: 'grid',
    placeItems: 'center',
    background: colors.border,
  });
  document.body.replaceChildren(frame);
}
