{% if subscription.will_renew %}Renews on{% else %}Ends on{% endif %} {{ subscription.paid_through|date:"M j, Y" }}
