export const filePicker = {
  pickFile: (mimeType) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeType });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), name: file.name, size: file.size });
      };
      input.click();
    }),
  releaseFile: async (uri) => URL.revokeObjectURL(uri),
};
