#!/usr/bin/env python
"""Runs Django commands with the development settings."""

import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    # Python puts this script's directory first; the packages are in its parent.
    sys.path[0] = str(Path(__file__).resolve().parent.parent)
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    execute_from_command_line(sys.argv)
