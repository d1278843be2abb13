"""Settings of the payment service."""
