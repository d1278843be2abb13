// Lays out a ProposalDocument (see document.py). Values are strings, so they are never markup.
#import "style.typ": *

#let proposal = json(bytes(sys.inputs.document))
#let (business, customer, pricing) = proposal
#let logo-bytes = json(bytes(sys.inputs.logo))
#let price-display = if pricing != none { pricing.display }

#let join-lines(..values) = values.pos().filter(value => value != "").join("\n", default: "")

#let is-long(value) = value.len() > 500 or value.split("\n").len() > 8

// A short row moves to the next page whole. A tall one has to split, as it may exceed a page.
#let description-cell(description, suffix: none) = table.cell(
  breakable: is-long(description),
  wrap(description, 30) + suffix,
)

#set document(title: "Proposal " + proposal.number, author: business.name)
// Inter's contextual alternates would redraw typed text, such as "2x4" as "2×4".
#set text(font: ("Inter", ..fallback-fonts), features: (calt: 0))
#set text(size: 9.2pt, spacing: 110%, fill: ink, lang: "en")
#set par(leading: 0.62em, linebreaks: "simple")
#set page(
  paper: "us-letter",
  margin: (x: side-margin, top: 0.75in, bottom: 0.95in),
  footer: context {
    set text(size: 7.5pt, fill: muted)
    grid(
      columns: (1fr, auto),
      column-gutter: 24pt,
      wrap(business.name, 50),
      [
        Proposal #proposal.number #h(3pt)·#h(3pt) Revision #proposal.revision #h(3pt)·#h(3pt)
        Page #counter(page).display("1 of 1", both: true)
      ],
    )
  },
)
#show heading: title => block(above: section-gap, below: 13pt, sticky: true, serif(
  size: 17pt,
  weight: 400,
  title.body,
))

#let letterhead = {
  let license = if business.license_no == "" { "" } else { "License " + business.license_no }
  let details = text(size: 8.2pt, fill: muted, wrap(
    join-lines(business.address, business.phone, business.email, license),
    45,
  ))
  let cells = if logo-bytes == none {
    (serif(size: 20pt, fill: accent, wrap(business.name, 22)), details)
  } else {
    (
      layout(_ => {
        let logo = image.with(bytes(logo-bytes), alt: business.name)
        let (width, height) = measure(logo(width: 2.4in))
        logo(width: width * calc.min(1, 0.9in / height))
      }),
      [#semibold(size: 10.5pt, wrap(business.name, 34)) \ #details],
    )
  }
  grid(
    columns: (1fr, if logo-bytes == none { 2.6in } else { 3.4in }),
    column-gutter: 18pt,
    align: (left + horizon, right + horizon),
    ..cells,
  )
  v(6pt)
  line(length: 100%, stroke: 1.5pt + accent)
}

#let labelled(label, body) = stack(spacing: 7pt, caption(label), body)

#let title-block = block(above: section-gap, grid(
  columns: (1fr, auto, auto, auto, auto),
  column-gutter: 22pt,
  align: bottom,
  serif(size: 32pt)[Proposal],
  labelled[Number][#proposal.number],
  labelled[Revision][#proposal.revision],
  labelled[Date][#proposal.issue_date],
  labelled[Valid until][#proposal.expiry_date],
))

#let customer-block = {
  let cells = (
    if customer.name != "" { labelled([Prepared for], serif(size: 13pt, wrap(customer.name, 24))) },
    if customer.site_address != "" {
      labelled([Project site], serif(size: 13pt, wrap(customer.site_address, 24)))
    },
  ).filter(cell => cell != none)
  if cells.len() > 0 {
    block(above: 22pt, width: 100%, fill: tint, inset: (x: 16pt, y: 15pt), grid(
      columns: (1fr,) * cells.len(),
      column-gutter: 20pt,
      ..cells,
    ))
  }
}

#let signature(role, name) = grid(
  columns: (1fr, 64pt),
  column-gutter: 12pt,
  inset: (top: 6pt),
  stroke: (top: 0.6pt + ink),
  stack(spacing: 6pt, caption(role), wrap(name, 26)), caption[Date],
)

#let acceptance-block = block(above: section-gap, breakable: false)[
  = Acceptance
  By signing, both parties agree to the work described in this proposal.
  #v(26pt)
  #grid(
    columns: (1fr, 1fr),
    column-gutter: 30pt,
    signature([Customer], customer.name), signature([Contractor], business.name),
  )
]

// Typst cannot keep only the last line of a table or a paragraph with the next block. So that line
// ends in an invisible strut as deep as the signatures, which `cancel-strut` then takes back.
#let get-strut-depth() = (
  section-gap + measure(acceptance-block, width: page.width - 2 * side-margin).height
)
#let strut = context box(height: get-strut-depth(), baseline: get-strut-depth())
#let cancel-strut = context v(-get-strut-depth())

// Follows a table, since the table's own bottom rule would lie beneath the strut.
#let final-rule = {
  cancel-strut
  block(spacing: 0pt, line(length: 100%, stroke: hairline))
}

#let label-column-width = 78pt
#let label-inset = (x: 0pt, y: 6.5pt)
#let cell-inset = (..label-inset, left: 8pt)
#let all-lines = proposal.areas.map(area => area.trades.map(trade => trade.lines)).flatten()

// One width for all areas, so that their columns align, and wide enough for the longest amount.
#let get-money-column-width(field, min-width) = calc.max(
  min-width,
  ..all-lines.map(line => line.at(field).len() * 5.6pt + cell-inset.left),
)
#let (numeric-widths, numeric-labels) = if price-display == "itemized" {
  (
    (70pt, get-money-column-width("unit_price", 62pt), get-money-column-width("amount", 80pt)),
    ([Quantity], [Unit price], [Amount]),
  )
} else {
  ((96pt,), ([Quantity],))
}
#let column-count = 2 + numeric-widths.len()

#let row-label(name) = semibold(size: 8.2pt, fill: muted, wrap(name, 16))
#let priced-separately = text(size: 8.2pt, fill: muted)[Priced separately]

#let line-cells(line, is-final) = {
  let (description, quantity, unit_price, amount, is_priced_separately) = line
  if price-display == "itemized" {
    let amount-cell = if is_priced_separately { priced-separately } else { amount }
    (description-cell(description), wrap(quantity, 12), unit_price, amount-cell)
  } else {
    let suffix = if is_priced_separately [\ #priced-separately] else if is-final { strut }
    (description-cell(description, suffix: suffix), wrap(quantity, 12))
  }
}

// `is-final` is true for what directly precedes the signatures.
#let area-table(area, is-final) = {
  let rows = for (trade-index, trade) in area.trades.enumerate() {
    for (line-index, line) in trade.lines.enumerate() {
      let is-first = line-index == 0
      let is-last = trade-index == area.trades.len() - 1 and line-index == trade.lines.len() - 1
      (
        table.hline(start: if is-first { 0 } else { 1 }, stroke: hairline),
        if is-first { row-label(trade.name) },
        ..line-cells(line, is-final and is-last),
      )
    }
  }
  let total-row = if area.total != "" {
    let total = [#text(fill: muted, wrap(area.name, 24) + [ total]) #h(14pt) #semibold(area.total)]
    (table.footer(repeat: false, table.cell(colspan: column-count, align: right, total)),)
  }
  show table.cell.where(x: 3).or(table.cell.where(x: 4)): set text(number-width: "tabular")
  // The header repeats on each page, and is never left without a row beneath it.
  block(above: 14pt, below: 0pt, table(
    columns: (label-column-width, 1fr, ..numeric-widths),
    align: (left, left, right, right, right),
    inset: (label-inset, ..(cell-inset,) * (column-count - 1)),
    stroke: none,
    table.header(
      table.cell(colspan: 2, serif(size: 13pt, fill: accent, wrap(area.name, 24))),
      ..numeric-labels.map(label => table.cell(align: right + bottom, caption(label))),
      table.hline(stroke: 0.75pt + accent),
    ),
    ..rows.slice(1), // The header's rule replaces the first row's.
    table.hline(stroke: if not is-final { hairline }),
    ..total-row,
  ))
  if is-final { final-rule }
}

#let totals-block(pricing, is-final) = block(above: 18pt, breakable: false, sticky: is-final, grid(
  columns: (1fr, 3.3in),
  column-gutter: 28pt,
  align: bottom,
  text(size: 8.2pt, fill: muted, pricing.note),
  grid(
    columns: (auto, 1fr),
    align: (left + horizon, right + horizon),
    inset: (x: 12pt, y: 6pt),
    ..for row in pricing.summary_rows {
      (text(fill: muted, row.label), text(number-width: "tabular", row.amount))
    },
    grid.cell(colspan: 2, inset: 2pt, none),
    grid.cell(colspan: 2, fill: accent, inset: 12pt, {
      set text(fill: white)
      semibold(pricing.total_label)
      h(1fr)
      semibold(size: 14pt, pricing.total)
    }),
  ),
))

#let exclusions-table(is-final) = {
  let rows = for (index, exclusion) in proposal.exclusions.enumerate() {
    let suffix = if is-final and index == proposal.exclusions.len() - 1 { strut }
    (
      table.hline(stroke: hairline),
      row-label(exclusion.area),
      description-cell(exclusion.description, suffix: suffix),
    )
  }
  // The heading repeats on each page, so that no exclusion reads as included work.
  block(above: section-gap, below: 0pt, table(
    columns: (label-column-width, 1fr),
    inset: (label-inset, cell-inset),
    stroke: none,
    table.header(table.cell(colspan: 2, inset: (y: 0pt, bottom: 13pt))[= Not included]),
    ..rows,
    table.hline(stroke: if not is-final { hairline }),
  ))
  if is-final { final-rule }
}

// Short terms move to the page of the signatures whole.
#let terms-block = {
  let terms = text(size: 8.6pt, wrap(proposal.terms, 60))
  if is-long(proposal.terms) {
    block(terms + strut)
    cancel-strut
  } else {
    block(sticky: true, terms)
  }
}

#let has-terms = proposal.terms != ""
#let has-exclusions = proposal.exclusions.len() > 0
#let is-scope-final = not has-terms and not has-exclusions

#letterhead
#title-block
#customer-block

= Scope of work
#for (index, area) in proposal.areas.enumerate() {
  area-table(area, is-scope-final and pricing == none and index == proposal.areas.len() - 1)
}
#if pricing != none { totals-block(pricing, is-scope-final) }

#if has-exclusions { exclusions-table(not has-terms) }

#if has-terms [
  = Terms
  #terms-block
]

#acceptance-block
