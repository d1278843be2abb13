// The colors, spacing and text styles of proposal.typ.
#let accent = rgb(sys.inputs.accent-color)
#let tint = accent.lighten(94%)
#let ink = rgb("#1c1f24")
#let muted = rgb("#5d636d")
#let hairline = 0.5pt + rgb("#d9dce1")

#let side-margin = 0.8in
#let section-gap = 28pt

#let fallback-fonts = ("DejaVu Sans", "Noto Emoji")
#let serif = text.with(font: ("Source Serif 4", "Inter", ..fallback-fonts))
#let semibold = text.with(weight: 600)
#let caption(body, fill: muted) = semibold(size: 6.8pt, tracking: 0.06em, fill: fill, upper(body))

// Lets a word of `max-word-length` characters or more break anywhere, so it stays in its column.
#let wrap(value, max-word-length) = {
  if value.split().any(word => word.len() >= max-word-length) {
    show regex("[^\\s-]{" + str(max-word-length) + ",}"): word => word.text.clusters().join(box())
    value
  } else {
    value
  }
}
