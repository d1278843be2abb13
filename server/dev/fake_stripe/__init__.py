"""The part of Stripe's API and hosted pages that billing uses. It takes no payment."""
