// Fills the city field's list of suggestions as the artist types.
const input = document.querySelector('[list="port-suggestions"]');

input.addEventListener('input', async () => {
  const query = input.value;
  const response = await fetch(
    `/api/v1/ports?${new URLSearchParams({ q: query })}`,
  );
  const { results = [] } = await response.json();
  if (input.value === query) {
    input.list.replaceChildren(
      ...results.map(
        ({ city, region, country }) =>
          new Option(country, `${city}, ${region || country}`),
      ),
    );
  }
});
