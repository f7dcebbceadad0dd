const isFileUrl = url => /^(content|file):/i.test(url ?? '');

export function createLinks({ linking }) {
  return {
    open: url => linking.openURL(url),

    /** The file that another app launched us to open, or null. */
    async launchFile() {
      const url = await linking.getInitialURL();
      return isFileUrl(url) ? url : null;
    },

    /** Reports each file that another app hands over while we run. */
    watchFiles(onFile) {
      const subscription = linking.addEventListener('url', ({ url }) => {
        if (isFileUrl(url)) onFile(url);
      });
      return () => subscription.remove();
    },
  };
}
