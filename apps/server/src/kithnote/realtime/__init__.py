"""Delivery of change events to phones over Socket.IO."""
