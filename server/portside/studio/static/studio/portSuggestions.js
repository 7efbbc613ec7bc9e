// Fills the city field's list of suggestions as the artist types.
const input = document.querySelector('[list="port-suggestions"]');

async function updateSuggestions() {
  const query = input.value;
  // The server resolves the typed name too, so a failure only leaves no suggestions.
  const { results = [] } = await fetch(
    `/api/v1/ports?${new URLSearchParams({ q: query })}`,
  )
    .then(response => response.json())
    .catch(() => ({}));
  if (input.value === query) {
    input.list.replaceChildren(
      ...results.map(
        ({ city, region, country }) =>
          new Option(country, `${city}, ${region || country}`),
      ),
    );
  }
}

input.addEventListener('input', updateSuggestions);
// The artist can type before this module has loaded.
if (input.value !== input.defaultValue) {
  updateSuggestions();
}
