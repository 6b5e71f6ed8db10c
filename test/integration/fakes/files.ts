// The in-memory file system that Expo ships for Jest.
import * as FileSystem from 'expo-file-system';

const { File, Paths } = FileSystem;

/** The picker, the share sheet and the printer. A printed PDF holds the HTML it was made from. */
export function fakeFiles() {
  const files = {
    toPick: '',
    shared: [] as { content: string }[],
    modules: {
      'expo-file-system': FileSystem,
      'expo-document-picker': {
        async getDocumentAsync() {
          const file = new File(Paths.cache, 'DocumentPicker', 'picked.json');
          file.create({ overwrite: true, intermediates: true });
          await file.write(files.toPick);
          return { canceled: false, assets: [{ uri: file.uri, name: file.name, size: file.size }] };
        },
      },
      'expo-sharing': {
        async shareAsync(uri: string) {
          files.shared.push({ content: await new File(uri).text() });
        },
      },
      'expo-print': {
        printToFileAsync: async ({ html, base64 }) => ({
          base64: base64 ? Buffer.from(html).toString('base64') : undefined,
        }),
      },
    },
  };
  return files;
}
