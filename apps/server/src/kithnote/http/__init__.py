"""HTTP infrastructure shared by all routers."""
