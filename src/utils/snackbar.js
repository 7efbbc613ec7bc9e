import { createStore } from '../storage/createStore';

export const useSnackbarStore = createStore({ snackbar: null });

let nextSnackbarId = 1;

/** @param {{ label: string, onPress: Function }} [action] */
export function showSnackbar(message, action) {
  useSnackbarStore.setState({
    snackbar: { id: nextSnackbarId++, message, action },
  });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
