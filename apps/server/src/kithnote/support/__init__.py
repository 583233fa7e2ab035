"""Support requests and feedback, mailed to the operator."""
