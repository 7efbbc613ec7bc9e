/** The app's storage over sessionStorage, so that two tabs are two phones. */
export function createBrowserStorage() {
  return {
    getItem: key => sessionStorage.getItem(key),
    setItem: (key, value) => sessionStorage.setItem(key, value),
    removeItem: key => sessionStorage.removeItem(key),
    getAllKeys: () => Object.keys(sessionStorage),
  };
}
