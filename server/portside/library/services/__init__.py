"""Library writes. Each names one operation, so two devices never overwrite each other."""
