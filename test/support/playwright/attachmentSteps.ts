import type { Page } from '@playwright/test';
import { getButton, openTask } from './screenSteps';

export async function openTaskPhotos(page: Page) {
  await openTask(page);
  await page.getByRole('button', { name: /^Photos/ }).click();
}

/** Draws an ONT on a wall of the given hue, as a PNG. */
export async function drawPhoto(page: Page, name: string, { hue = 30, width = 1200 } = {}) {
  const dataUrl = await page.evaluate(
    ([wallHue, canvasWidth]) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: canvasWidth,
        height: canvasWidth * 0.75,
      });
      const context = canvas.getContext('2d');
      const fillBox = (color, ...box) => {
        context.fillStyle = color;
        context.beginPath();
        context.roundRect(...box);
        context.fill();
      };
      context.scale(canvasWidth / 400, canvasWidth / 400);
      for (let row = 0; row < 6; row += 1)
        fillBox(`hsl(${wallHue} 22% ${52 - row * 4}%)`, 0, row * 50, 400, 50);
      fillBox('#f2c230', 168, 170, 5, 130);
      fillBox('#2f6fd0', 226, 170, 7, 130);
      fillBox('#f1f1ec', 125, 60, 150, 115, 14);
      for (let light = 0; light < 4; light += 1) fillBox('#2fbf62', 148 + light * 18, 82, 8, 8, 4);
      return canvas.toDataURL();
    },
    [hue, width],
  );
  return { name, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Records one second of a cable being drawn across a wall. */
export async function recordVideo(page: Page, name: string) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
    const recording = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    for (let frame = 1; frame <= 10; frame += 1) {
      context.fillStyle = '#5b6f66';
      context.fillRect(0, 0, 640, 480);
      context.fillStyle = '#f2c230';
      context.fillRect(0, 300, frame * 64, 10);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return { name, mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}

/** Presses `button`, and answers the file chooser that stands in for the camera and the pickers. */
export async function chooseFiles(page: Page, button: string | RegExp, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(files);
}

export async function takePhoto(page: Page, file) {
  await getButton(page, 'Camera').click();
  await chooseFiles(page, /^Take photo/, file);
}
