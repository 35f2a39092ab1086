"""Runs the trytond module named by the first argument, without its optional email_validator.

Mascate's environment has that package, and with it trytond looks every address up in DNS.
"""

import runpy
import sys

if __name__ == "__main__":
    sys.modules["email_validator"] = None
    runpy.run_module(sys.argv.pop(1), run_name="__main__")
