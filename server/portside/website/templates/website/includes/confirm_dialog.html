{# Opens for <form data-confirm-title data-confirm-message data-confirm-action>. #}
<dialog id="confirm-dialog" class="dialog" aria-labelledby="confirm-title" aria-describedby="confirm-message">
  <form method="dialog" class="stack">
    <h2 id="confirm-title">Are you sure?</h2>
    <p id="confirm-message" class="muted"></p>
    <div class="dialog-actions">
      <button class="button button-outline">Go back</button>
      <button id="confirm-action" class="button button-danger" value="confirm">Confirm</button>
    </div>
  </form>
</dialog>
