import { Platform } from 'react-native';
import { openUrl } from '../../utils/openUrl';

function getDirectionsUrl(show) {
  const destination = show.hasVenueCoordinates
    ? `${show.lat},${show.lng}`
    : encodeURIComponent(`${show.venueName}, ${show.port.city}`);
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}

export function openDirections(show) {
  openUrl(getDirectionsUrl(show), "Couldn't open a maps app on this phone.");
}

export function openTickets(show) {
  openUrl(show.ticketUrl, "Couldn't open the ticket page.");
}

export function openCalendarFile(show) {
  openUrl(show.calendarUrl, "Couldn't open the calendar event.");
}
