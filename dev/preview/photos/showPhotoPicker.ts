import { colors, fonts, radius, spacing } from '@/constants/theme';
import type { PickedPhoto } from '@/src/types/cardServices';

import { drawSamplePhoto } from './canvasImages';

const PICKER_HTML = `
  <style>
    .photo-picker { inset: auto 0 0; box-sizing: border-box; width: 100%; max-width: none; margin: 0;
      padding: ${spacing.xl}px ${spacing.lg}px; border: 0; border-radius: ${radius.sheet}px ${radius.sheet}px 0 0;
      background: ${colors.surface}; color: ${colors.text}; font: 15px ${fonts.body}; }
    .photo-picker::backdrop { background: ${colors.scrim}; }
    .photo-picker h1 { margin: 0; font: 28px ${fonts.heading}; }
    .photo-picker p { margin: ${spacing.xs}px 0 ${spacing.lg}px; color: ${colors.textSecondary}; }
    .photo-picker div { display: grid; grid-template-columns: 1fr 1fr; gap: ${spacing.md}px; }
    .photo-picker button { height: 180px; border: 1px solid ${colors.border}; border-radius: ${radius.card}px;
      background: ${colors.surfaceRaised} center / cover; color: inherit; font: 15px ${fonts.bodyStrong};
      cursor: pointer; outline: 0; }
    .photo-picker [name="sample"] { padding-top: 136px; }
    .photo-picker [name="cancel"] { grid-column: span 2; height: 52px; }
  </style>
  <h1>Choose a photo</h1>
  <p>On a phone, the system photo picker opens here.</p>
  <div>
    <button name="sample">Sample photo</button>
    <button name="file">Choose a file</button>
    <button name="cancel">Cancel</button>
  </div>
  <input name="input" type="file" accept="image/*" hidden>`;

/** The preview's import reads the size from the file. */
const toPickedPhoto = (blob: Blob) => ({ uri: URL.createObjectURL(blob), width: 0, height: 0 });

/** Stands in for the system picker with a sheet that offers a sample photo and the file chooser. */
export function showPhotoPicker(): Promise<PickedPhoto | null> {
  const dialog = document.createElement('dialog');
  Object.assign(dialog, { className: 'photo-picker', innerHTML: PICKER_HTML });
  const getControl = (name: string) => dialog.querySelector(`[name="${name}"]`) as HTMLInputElement;
  document.body.append(dialog);
  dialog.showModal();
  void drawSamplePhoto(1).then((thumbnail) => {
    getControl('sample').style.backgroundImage = `url(${URL.createObjectURL(thumbnail)})`;
  });

  return new Promise<Blob | null>((resolve) => {
    getControl('sample').onclick = () => resolve(drawSamplePhoto());
    getControl('file').onclick = () => getControl('input').click();
    getControl('input').onchange = () => resolve(getControl('input').files?.[0] ?? null);
    getControl('cancel').onclick = () => resolve(null);
    dialog.onclose = () => resolve(null);
  }).then((blob) => {
    dialog.remove();
    return blob && toPickedPhoto(blob);
  });
}
