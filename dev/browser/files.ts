import type {Files} from '../../src/services/platform';

export const browserFiles: Files = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {name: file.name, formPart: file} : null);
      };
      input.click();
    }),

  saveFile: async ({name, mimeType, bytes}) => {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new File([bytes.slice()], name, {type: mimeType}));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
