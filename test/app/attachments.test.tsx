import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { listRows } from '../support/factories';
import { pressButton } from '../support/homeSteps';
import { DOCUMENT, MISLABELLED_DOCUMENT, PHOTO } from '../support/pickedFiles';
import { openTask, renderTaskDetail, typeText } from './taskDetail/taskDetailActions';

const VIDEO = { fileName: 'drop.mp4', mime: 'video/mp4', bytes: Buffer.from('video') };

async function renderPhotosScreen(taskValues = {}) {
  const rendered = await renderTaskDetail(taskValues);
  await pressButton(/^Photos/);
  await screen.findByText('No attachments yet');
  return rendered;
}

async function addFromGallery(app, ...files) {
  app.services.mediaPicker.nextFiles = files;
  await pressButton('Gallery');
}

function findTile(name) {
  return screen.findByRole('button', { name });
}

it('shows a local thumbnail as pending offline on a completed task, and uploads it when the connection returns', async () => {
  const { app } = await renderPhotosScreen({ status: 'completed', completedAt: new Date().toISOString() });
  app.goOffline();

  await addFromGallery(app, PHOTO);
  await findTile('Photo ont.jpg, Pending');
  await screen.findByTestId('thumbnail');
  app.goOnline();

  expect(await findTile('Photo ont.jpg, Uploaded')).toBeOnTheScreen();
});

it('offers the gallery when camera access is denied', async () => {
  const { app } = await renderPhotosScreen();
  Object.assign(app.services.mediaPicker, { isCameraPermitted: false, nextFiles: [PHOTO] });

  await pressButton('Camera');
  await pressButton(/^Take photo/);
  await screen.findByText('Camera access is off');
  await pressButton('Open gallery');

  await findTile('Photo ont.jpg, Uploaded');
  expect(app.services.mediaPicker.openedSources).toEqual(['gallery']);
});

it('restores the typed note and the photo when the app is killed while the camera is open', async () => {
  const { app, task } = await renderTaskDetail();
  const { mediaPicker } = app.services;
  await typeText(/^Note/, 'Drop is on the north wall.');
  await pressButton(/^Photos/);
  mediaPicker.nextFiles = null;
  await pressButton('Camera');
  await pressButton(/^Take photo/);
  await waitFor(() => expect(mediaPicker.openedSources).toEqual(['photo']));

  mediaPicker.pendingFiles = [PHOTO];
  app.restart();

  await screen.findByText('Demarc restarted. The file you were adding is attached.');
  await openTask();
  expect(await screen.findByDisplayValue('Drop is on the north wall.')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listRows('attachments', { taskId: task.id })).toMatchObject([{ uploadState: 'uploaded' }]),
  );
});

it('adds a photo that the full disk refused once, on a double tap of Retry', async () => {
  const { app } = await renderPhotosScreen();
  app.services.fileStorage.isFull = true;
  await addFromGallery(app, PHOTO);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.services.fileStorage.isFull = false;

  fireEvent.press(retryButton);
  fireEvent.press(retryButton);

  await findTile('Photo ont.jpg, Uploaded');
  expect(screen.getAllByRole('button', { name: /^Photo ont\.jpg/ })).toHaveLength(1);
  expect(screen.queryByText("1 file wasn't added")).not.toBeOnTheScreen();
});

it('announces a file that is refused after the user has left the screen', async () => {
  const { app } = await renderPhotosScreen();
  let rejectRendering;
  jest
    .spyOn(app.services.mediaPicker, 'renderJpeg')
    .mockReturnValue(new Promise((_resolve, reject) => (rejectRendering = reject)));
  await addFromGallery(app, PHOTO);
  await screen.findByText('Adding 1 file');
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText('Adding 1 file')).not.toBeOnTheScreen());

  rejectRendering(new Error('Cannot decode the image.'));

  expect(await screen.findByText("“ont.jpg” is damaged or isn't a picture.")).toBeOnTheScreen();
});

it('gives the reason of a refused upload', async () => {
  const { app } = await renderPhotosScreen();

  await addFromGallery(app, MISLABELLED_DOCUMENT);

  expect(
    await screen.findByText("This file isn't really a photo, an MP4 or MOV video, or a PDF."),
  ).toBeOnTheScreen();
});

it('deletes the file of a refused upload on Discard', async () => {
  const { app } = await renderPhotosScreen();
  await addFromGallery(app, MISLABELLED_DOCUMENT);
  await findTile('Document permit.pdf, Failed');

  await pressButton('Discard');
  await screen.findByText('Discard this file?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  await screen.findByText('No attachments yet');
  expect(app.services.fileStorage.files.size).toBe(0);
});

it('counts an unconfirmed upload on Home, in More, in the queue and at sign-out', async () => {
  const { app } = await renderPhotosScreen();
  await addFromGallery(app, MISLABELLED_DOCUMENT);
  await findTile('Document permit.pdf, Failed');

  app.restart();
  await screen.findByText("1 change wasn't saved. See why.");
  fireEvent.press(await screen.findByRole('tab', { name: /^More/ }));
  await pressButton('Sign out');
  await screen.findByText(/^You have 1 unsent change\./);
  await pressButton('Cancel');
  fireEvent.press(await screen.findByText('1 needs attention'));

  expect(await screen.findByText('Uploads · 1')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).not.toBeOnTheScreen();
});

it('downloads only the thumbnail for the grid, and lists it offline after a restart', async () => {
  const { app } = await renderPhotosScreen();
  await addFromGallery(app, PHOTO);
  await findTile('Photo ont.jpg, Uploaded');
  await app.services.fileStorage.clearCacheDirectory();
  const findThumbnailAfterRestart = async () => {
    app.restart();
    await openTask();
    fireEvent.press(await screen.findByText('1 attachment'));
    return screen.findByTestId('thumbnail');
  };

  await findThumbnailAfterRestart();
  app.goOffline();

  expect(await findThumbnailAfterRestart()).toBeOnTheScreen();
  expect(app.requests).not.toContainEqual(expect.stringMatching(/\/content$/));
});

it('downloads a PDF and hands it to the system viewer', async () => {
  const { app } = await renderPhotosScreen();
  const { fileStorage } = app.services;
  await addFromGallery(app, DOCUMENT);
  await findTile('Document permit.pdf, Uploaded');
  await fileStorage.clearCacheDirectory();

  await pressButton('Document permit.pdf, Uploaded');
  if (Platform.OS === 'ios') await pressButton('Open PDF');

  await waitFor(() =>
    expect(fileStorage.viewedFiles).toEqual([{ bytes: DOCUMENT.bytes, mime: DOCUMENT.mime }]),
  );
});

it('plays a video from a local file', async () => {
  const { app } = await renderPhotosScreen();
  app.goOffline();
  await addFromGallery(app, VIDEO);

  await pressButton('Video drop.mp4, Pending');

  expect((await screen.findByTestId('video')).props.player.source).toMatch(/^file:.*\.mp4$/);
});

it('says that a video cannot be played when the player fails', async () => {
  const { app } = await renderPhotosScreen();
  app.goOffline();
  await addFromGallery(app, VIDEO);
  await pressButton('Video drop.mp4, Pending');
  const { player } = (await screen.findByTestId('video')).props;

  act(() => player.emit('statusChange', { status: 'error' }));

  expect(screen.getByText("This phone can't play this video")).toBeOnTheScreen();
});

it('says that a photo cannot be shown when decoding fails', async () => {
  const { app } = await renderPhotosScreen();
  app.goOffline();
  await addFromGallery(app, PHOTO);
  await pressButton('Photo ont.jpg, Pending');

  fireEvent(await screen.findByTestId('photo'), 'error', {
    nativeEvent: { error: 'Cannot decode the image.' },
  });

  expect(screen.getByText("This phone can't show this photo")).toBeOnTheScreen();
});

describe('a recording over the size limit', () => {
  const TITLE = 'This recording is over the limit of 200 MB';
  const RECORDING = { ...VIDEO, sizeBytes: 300_000_000 };

  async function recordVideo(nextFiles = [RECORDING]) {
    const { app } = await renderPhotosScreen();
    app.services.mediaPicker.nextFiles = nextFiles;
    await pressButton('Camera');
    await pressButton(/^Record video/);
    return app;
  }

  async function expectSavedCopy(app) {
    await pressButton('Save a copy');
    await waitFor(() => expect(app.services.mediaPicker.sharedFiles).toEqual([VIDEO.bytes]));
  }

  it('can be saved as a copy', async () => {
    const app = await recordVideo();

    await expectSavedCopy(app);
  });

  it("is not discarded by Android's back button without a confirmation", async () => {
    await recordVideo();

    fireEvent(await screen.findByText(TITLE), 'requestClose');

    expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen();
  });

  it('is confirmed in the same modal, since iOS presents none while it dismisses another', async () => {
    await recordVideo();
    await screen.findByText(TITLE);
    const modal = screen.UNSAFE_getByProps({ visible: true, 'aria-label': TITLE, transparent: true });

    await pressButton('Discard');

    await screen.findByText('Discard this recording?');
    expect(screen.UNSAFE_getAllByType(Modal).includes(modal)).toBe(true);
  });

  it('is offered again after an app kill', async () => {
    const app = await recordVideo();
    await screen.findByText(TITLE);

    app.restart();

    await expectSavedCopy(app);
  });

  it('is offered when the app was killed while the camera was open', async () => {
    const app = await recordVideo(null);
    await waitFor(() => expect(app.services.mediaPicker.openedSources).toEqual(['video']));
    app.services.mediaPicker.pendingFiles = [RECORDING];

    app.restart();

    await expectSavedCopy(app);
  });

  it('is not offered at the next launch once it is discarded', async () => {
    const app = await recordVideo();
    await pressButton('Discard');
    await screen.findByText('Discard this recording?');
    await pressButton('Discard');

    app.restart();
    await openTask();

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});
