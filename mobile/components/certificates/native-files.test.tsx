import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as FileSystem from 'expo-file-system/legacy';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { queryClient } from '@/services/query-client';
import { endSession, useSession } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import { CertificateRows } from './CertificateRows';
import { ViewerScreen } from './ViewerScreen';

const mockDisk = new Map();
const mockServer = jest.fn();
const mockPdfPage = jest.fn(() => null);

jest.mock('expo-file-system/legacy', () => ({
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  makeDirectoryAsync: async () => undefined,
  getInfoAsync: async (uri) => ({ exists: mockDisk.has(uri) }),
  readAsStringAsync: async (uri, options) => (options ? btoa(mockDisk.get(uri)) : mockDisk.get(uri)),
  moveAsync: async ({ from, to }) => mockDisk.set(to, mockDisk.get(from)).delete(from),
  deleteAsync: async (uri) => [...mockDisk.keys()].forEach((path) => path.startsWith(uri) && mockDisk.delete(path)),
  createDownloadResumable: jest.fn((_url, uri) => ({
    cancelAsync: async () => undefined,
    async downloadAsync() {
      mockDisk.set(uri, 'half a file');
      const { status, body } = await mockServer();
      mockDisk.set(uri, body);
      return { uri, status };
    },
  })),
}));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), saveToLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: () => ({ id: 'c1' }) }));
jest.mock('@/components/layout/Screen', () => ({ Screen: ({ children }) => children }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/hooks/catalog/useProductName', () => ({ useProductName: () => (id) => id }));
jest.mock('@/components/files/pdf/PdfDocument', () => ({ __esModule: true, default: (props) => mockPdfPage(props) }));

const PDF = { id: 'c1', type: 'certificate', title: 'GRASP 2027', mime: 'application/pdf', expiresAt: null };
const PHOTO = { ...PDF, mime: 'image/png' };
const KEPT = 'file:///documents/downloads/m1/c1/GRASP%202027';

const show = (ui) => render(<QueryClientProvider client={queryClient}>{ui}</QueryClientProvider>);
const toast = () => useToastStore.getState().toast?.message;

async function download(certificate) {
  const { unmount } = show(<CertificateRows certificates={[certificate]} />);
  const button = () => screen.getByLabelText('Download GRASP 2027');
  fireEvent.press(button());
  await waitFor(() => expect(mockServer).toHaveBeenCalled());
  await waitFor(() => expect(button()).toBeEnabled());
  unmount();
}

jest.setTimeout(30_000);
// The timers that collect unused queries would keep Jest running.
queryClient.setQueryDefaults(['certificates'], { gcTime: Infinity });
beforeEach(() => {
  useSession.setState({ token: 'secret', member: { uid: 'm1' }, company: { timeZone: 'UTC' } });
  useToastStore.setState({ toast: null });
  mockServer.mockResolvedValue({ status: 200, body: 'the file' });
});
afterEach(() => act(async () => endSession()));

it('downloads a PDF with the token, keeps it for the member, and shares it with no permission', async () => {
  await download(PDF);
  const [url, , options] = FileSystem.createDownloadResumable.mock.calls[0];
  expect(url).toMatch(/\/api\/certificates\/c1\/file$/);
  expect(options).toEqual({ headers: { Authorization: 'Bearer secret' }, sessionType: 1 });
  expect([...mockDisk]).toEqual([[`${KEPT}.pdf`, 'the file']]);
  expect(shareAsync).toHaveBeenCalledWith(`${KEPT}.pdf`, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('saves an image to the photos, asking only to write', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await download(PHOTO);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(saveToLibraryAsync).toHaveBeenCalledWith(`${KEPT}.png`);
  expect(router.push).not.toHaveBeenCalled();
});

it('opens the viewer instead when the permission is refused', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await download(PHOTO);
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
  expect(router.push).toHaveBeenCalledWith('/certificates/c1');
  show(<ViewerScreen />);
  expect((await screen.findByTestId('image-viewer')).props.source).toEqual({ uri: `${KEPT}.png` });
});

it('hands a downloaded PDF to the web view without the network, and says so if it cannot be drawn', async () => {
  await download(PDF);
  show(<ViewerScreen />);
  await waitFor(() => expect(mockPdfPage).toHaveBeenCalled());
  const { readBase64, onFailure } = mockPdfPage.mock.lastCall[0];
  expect(atob(await readBase64())).toBe('the file');
  expect(mockServer).toHaveBeenCalledTimes(1);
  await act(onFailure);
  expect(screen.getByText('This file can’t be shown here')).toBeTruthy();
});

it.each([
  ['is cut off', () => Promise.reject(new Error('reset')), /^No connection/],
  ['is refused', async () => ({ status: 404, body: '{"code":"not_found"}' }), /^This was not found/],
])('keeps nothing of a download that %s', async (_what, answer, message) => {
  mockServer.mockImplementation(answer);
  await download(PDF);
  expect(toast()).toMatch(message);
  expect([mockDisk.size, shareAsync.mock.calls]).toEqual([0, []]);
});

it('wipes the downloads when the session ends', async () => {
  await download(PDF);
  expect(mockDisk.size).toBe(1);
  await act(async () => endSession());
  expect(mockDisk.size).toBe(0);
});
