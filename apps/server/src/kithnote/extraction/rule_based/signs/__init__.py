"""The warning signs in a message, which vocabulary/emergencies.yaml combines into emergencies."""
