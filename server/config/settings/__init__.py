"""Production settings. docs/deployment.md lists the environment variables."""

from config.settings.base import *
from config.settings.billing import *
from config.settings.email import *
from config.settings.processing import *
